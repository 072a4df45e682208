export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { type: string; id: string };
}

export interface PushSender {
  sendMessages: (messages: PushMessage[]) => Promise<void>;
}
