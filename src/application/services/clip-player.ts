/** A video player that fills its parent and starts by itself. */
export interface ClipPlayerProps {
  url: string;
  onError: () => void;
}
