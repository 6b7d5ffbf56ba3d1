import type { Realtime, RealtimeListener, RealtimeRequests } from '@/application/services/realtime';
import type { Acknowledgement } from '@/models';

export class InMemoryRealtime implements Realtime {
  /** The `silence` and `test` requests that the app sent, oldest first. */
  readonly sentCommands: { name: keyof RealtimeRequests; payload: object }[] = [];
  private readonly pendingAnswers: ((acknowledgement: Acknowledgement) => void)[] = [];
  private listener?: RealtimeListener;
  private isAvailable = true;

  get connectedListener(): RealtimeListener | undefined {
    return this.isAvailable ? this.listener : undefined;
  }

  openConnection(_token: string, listener: RealtimeListener) {
    this.listener = listener;
    this.connectedListener?.onConnect();
    return () => {
      this.listener = undefined;
    };
  }

  sendRequest(name: keyof RealtimeRequests, payload: object, timeoutMs: number) {
    if (!this.connectedListener) return Promise.reject(new Error('socket is disconnected'));
    if (name === 'home:join') return Promise.resolve({ ok: true });

    this.sentCommands.push({ name, payload });
    return new Promise<Acknowledgement>((resolve, reject) => {
      this.pendingAnswers.push(resolve);
      setTimeout(() => reject(new Error(`${name} timed out after ${timeoutMs} ms`)), timeoutMs);
    });
  }

  /** Acknowledges the newest unanswered command. */
  answerCommand(acknowledgement: Acknowledgement): void {
    const sendAnswer = this.pendingAnswers.pop();
    if (!sendAnswer) throw new Error('no command is waiting for an acknowledgement');
    sendAnswer(acknowledgement);
  }

  /** Drops or restores the socket. */
  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    if (isAvailable) this.listener?.onConnect();
    else this.listener?.onDisconnect();
  }
}
