import { LocalAttachment } from './LocalAttachment';
import { SubmittedAttachment } from './SubmittedAttachment';

/** The preview of a file on the phone, which has a `path`, or else of one on the server. */
export function Attachment({ attachment, children }) {
  const Preview = attachment.path ? LocalAttachment : SubmittedAttachment;
  return <Preview attachment={attachment}>{children}</Preview>;
}
