import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {useCallback, useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {getLocalDate} from '../../../lib/Domain/calendarDate';
import type {CounterInfo} from '../../../lib/Domain/counter';
import type {InviteRole} from '../../../lib/Domain/documents';
import {buildInviteLink} from '../../../lib/Domain/inviteLink';
import {formatShortDate} from '../../../lib/Helpers/dateTimeHelper';
import {getFailureMessage} from '../../../lib/Helpers/failureHelper';
import {callServer} from '../../../lib/Services/actionService';
import {copyText} from '../../../lib/Services/clipboardService';
import {
  mailInvite,
  revokeInvite,
  shareInvite,
  watchRevocation,
} from '../../../lib/Services/inviteService';
import {LIGHT_COLOURS} from '../../../styles';
import {Button, Card, Icon, ListRow, QrCode, TileButton} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useAsyncValue} from '../../Hooks/useAsyncValue';
import {InviteCard} from './InviteCard';

const QR_SIZE = 176;
const SCAN_MESSAGE = 'Scan to join. No account needed.';

interface Props {
  counter: CounterInfo;
  role: InviteRole;
}

/** The live link for one role, with the ways to send and revoke it. */
export function InviteLinkPanel({counter, role}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const counterId = counter.id;
  const {result, reloadValue} = useAsyncValue(
    useCallback(
      () => callServer(context, 'createInvite', {counterId, role}),
      [context, counterId, role],
    ),
  );
  const token = result?.isOk ? result.value.token : null;
  const [revokedToken, setRevokedToken] = useState<string | null>(null);
  useEffect(
    () =>
      token
        ? watchRevocation(context, token, () => setRevokedToken(token))
        : undefined,
    [context, token],
  );

  if (!result) {
    return (
      <InviteCard
        counter={counter}
        message={SCAN_MESSAGE}
        caption="Getting your link…">
        <ActivityIndicator
          aria-label="Getting your link"
          color={LIGHT_COLOURS.primary}
        />
      </InviteCard>
    );
  }
  if (!result.isOk || token === revokedToken) {
    return (
      <>
        <InviteCard
          counter={counter}
          message={result.isOk ? 'No active link' : "Can't get your link"}
          caption={
            result.isOk
              ? 'This link was revoked and no longer works.'
              : getFailureMessage(result.reason)
          }>
          <Icon
            icon={result.isOk ? faLinkSlash : faCloud}
            size={56}
            color={LIGHT_COLOURS.switchTrack}
          />
        </InviteCard>
        <Button
          label={result.isOk ? 'Create a new link' : 'Try again'}
          onPress={reloadValue}
        />
      </>
    );
  }

  const invite = result.value;
  const link = buildInviteLink(
    context.services.config.linkOrigin,
    invite.token,
  );
  const expiryDate = getLocalDate(invite.expiresAt, locale.timeZone);
  return (
    <>
      <InviteCard
        counter={counter}
        message={SCAN_MESSAGE}
        caption={`Works until ${formatShortDate(expiryDate, context.ticker.getNowMs(), locale)}`}>
        <View accessible role="img" aria-label="Invite QR code">
          <QrCode value={link} size={QR_SIZE} />
        </View>
      </InviteCard>
      <View style={styles.actions}>
        <TileButton
          icon={faArrowUpFromBracket}
          label="Share"
          onPress={() => shareInvite(context, counter.name, link)}
        />
        <TileButton
          icon={faEnvelope}
          label="E-mail"
          onPress={() => mailInvite(context, counter.name, link)}
        />
        <TileButton
          icon={faLink}
          label="Copy link"
          onPress={() => copyText(context, link, 'Link')}
        />
      </View>
      <Card>
        <ListRow
          icon={faLinkSlash}
          label="Revoke this link"
          isDestructive
          onPress={() => revokeInvite(context, invite.token)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: 8},
});
