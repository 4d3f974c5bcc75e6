import {faEnvelopeOpenText} from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faUserSlash} from '@fortawesome/free-solid-svg-icons/faUserSlash';
import {useStore} from 'zustand';
import {formatCount} from '../../../lib/Helpers/numberHelper';
import {FeatureRow, Notice} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

const SIGN_OUT_MESSAGE =
  'Your recovery code may have been replaced, or your data deleted. If you have the current code, tap “I already use Countalong”.';

/** Says why the app asks for a name: a first launch, an invite, or a session that ended. */
export function WelcomeIntroduction() {
  const {identity, preferences} = useAppContext().stores;
  const locale = useLocale();
  const signOutNotice = useStore(identity, state => state.signOutNotice);
  const hasInvite = useStore(preferences, state => !!state.pendingInviteToken);

  if (signOutNotice) {
    const count = signOutNotice.unsentOperationCount;
    const loss = ` ${formatCount(count, 'change', locale)} made here couldn't be saved.`;
    return (
      <Notice
        tone="warning"
        title="This phone was signed out"
        message={SIGN_OUT_MESSAGE + (count > 0 ? loss : '')}
      />
    );
  }
  return (
    <>
      <FeatureRow
        icon={faUserSlash}
        title="No account"
        description="No e-mail, no password, no sign-up."
      />
      {hasInvite ? (
        <FeatureRow
          icon={faEnvelopeOpenText}
          title="Your invite is next"
          description="All we need first is a name."
        />
      ) : (
        <FeatureRow
          icon={faLock}
          title="Just your name"
          description="It's all we ask for."
        />
      )}
    </>
  );
}
