import type {PushMessage} from '../../../lib/Domain/documents';

export interface PushDelivery {
  message: PushMessage;
  /** The recipient's address for a remote transport, if it has registered one. */
  pushToken: string | null;
}

export interface PushSender {
  /** After a failure, the same deliveries are sent again with the same `notificationId`. */
  sendMessages(deliveries: PushDelivery[]): Promise<void>;
}
