import type { Region } from '../../utils/formatters';

export type Unsubscribe = () => void;
export type HapticType = 'light' | 'success';

/** The small operating system facilities that need no service of their own. */
export interface SystemService {
  getRegion(): Region;
  generateId(): string;
  playHaptic(type: HapticType): void;
  addForegroundListener(listener: () => void): Unsubscribe;
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
