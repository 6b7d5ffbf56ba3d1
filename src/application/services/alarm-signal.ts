import type { Hazard } from '@/models';

export interface AlarmSignal {
  /** Sounds and vibrates the phone until the returned function is called. */
  startSignal(hazard: Hazard): () => void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
