import type { DialFinish } from '../models/settings';
import type { HexColor } from './colors';

export type DialFinishStyle = { label: string; lightColor: HexColor; deepColor: HexColor };

export const DIAL_FINISH_STYLES: Record<DialFinish, DialFinishStyle> = {
  cobalt: { label: 'Cobalt', lightColor: '#8FC1FF', deepColor: '#2B6CE8' },
  brass: { label: 'Brass', lightColor: '#F7DE9B', deepColor: '#B9832A' },
  jade: { label: 'Jade', lightColor: '#93EBC9', deepColor: '#12916D' },
  rose: { label: 'Rose', lightColor: '#FFC2C7', deepColor: '#DB4F78' },
  aurora: { label: 'Aurora', lightColor: '#5FE3D0', deepColor: '#8B5CF6' },
  graphite: { label: 'Graphite', lightColor: '#D7DBE2', deepColor: '#69707D' },
};
