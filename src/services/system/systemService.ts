import type { Region } from '../../utils/formatters';

export type Unsubscribe = () => void;
export type HapticType = 'light' | 'success';

/** The small operating system facilities that need no service of their own. */
export interface SystemService {
  getRegion(): Region;
  generateId(): string;
  playHaptic(type: HapticType): void;
  addForegroundListener(listener: () => void): Unsubscribe;
  /** Also delivers, once, a link that arrived before there was a listener. */
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
