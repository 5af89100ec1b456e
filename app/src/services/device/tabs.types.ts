/** A line to the other open copies of the app on this device. */
export interface TabChannel<Message> {
  post(message: Message): void;
  close(): void;
}

export type OpenTabChannel = <Message = void>(
  name: string,
  onMessage: (message: Message) => void,
) => TabChannel<Message>;
