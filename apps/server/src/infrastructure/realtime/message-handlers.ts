import type { Message, MessageDraft } from '@streetball/core/contract/chat';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import type { Viewer } from '../session';

/** The use cases behind the chat frames. */
export interface MessageHandlers {
  /** Resolves after the message is committed and published. An ApiError refuses the message. */
  sendMessage: (context: ServerContext, viewer: Viewer, draft: MessageDraft) => Promise<Message>;
  getMessage: (database: Database, messageId: string) => Promise<Message>;
}
