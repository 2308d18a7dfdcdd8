export interface QuickImageProps {
  uri: string;
  fit: 'contain' | 'cover' | 'fill';
  width: number | '100%';
  height: number | '100%';
  radius?: number;
  /** The file is on the device, so no cache needs a copy. */
  isLocal?: boolean;
  onLoad?: () => void;
  onError?: () => void;
}
