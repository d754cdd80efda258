import { getErrorMessage } from '../utils/error-messages';
import NoticeBanner from './ui/notice-banner';

/** Shows the user's text for `error`, or nothing if it is null. */
export default function ErrorNotice({ error, action }) {
  if (!error) return null;
  return (
    <NoticeBanner tone="error" action={action}>
      {getErrorMessage(error)}
    </NoticeBanner>
  );
}
