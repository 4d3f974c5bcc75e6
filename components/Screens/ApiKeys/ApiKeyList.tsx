import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faKey} from '@fortawesome/free-solid-svg-icons/faKey';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {StyleSheet} from 'react-native';
import {getLocalDate} from '../../../lib/Domain/calendarDate';
import type {ApiKey} from '../../../lib/Domain/documents';
import {
  API_REQUESTS_PER_MINUTE,
  MAX_API_KEYS,
} from '../../../lib/Domain/limits';
import {formatDate} from '../../../lib/Helpers/dateTimeHelper';
import {preventLineBreaks} from '../../../lib/Helpers/textHelper';
import {revokeApiKey} from '../../../lib/Services/apiKeyService';
import {copyText} from '../../../lib/Services/clipboardService';
import {showProPrompt} from '../../../lib/Services/overlayService';
import {
  CodeBlock,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  LoadingState,
  Notice,
  Section,
} from '../../Controls';
import {useIsOffline, useIsPro, useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';

interface Props {
  /** Null while loading. */
  keys: ApiKey[] | null;
}

export function ApiKeyList({keys}: Props) {
  const context = useAppContext();
  const {apiOrigin} = context.services.config;
  const locale = useLocale();
  const isPro = useIsPro();
  const isOffline = useIsOffline();

  if (!keys) {
    return isOffline ? (
      <EmptyState
        style={styles.empty}
        icon={faCloud}
        title="You're offline"
        message="Your keys appear here once you're connected."
      />
    ) : (
      <LoadingState label="Loading your keys" />
    );
  }
  if (keys.length === 0) {
    return (
      <EmptyState
        style={styles.empty}
        icon={faKey}
        title="No API keys yet"
        message={`A key lets a script, a smart button or another app read and change your counters.${isPro ? '' : ' Keys come with Pro.'}`}
      />
    );
  }

  function describeKey({prefix, createdAt}: ApiKey): string {
    const date = getLocalDate(createdAt, locale.timeZone);
    return `${prefix}… · ${preventLineBreaks(formatDate(date, locale, 'dayMonthYear'))}`;
  }

  return (
    <>
      {!isPro && (
        <Notice
          tone="warning"
          message="These keys are paused until you get Pro."
          actions={[
            {label: 'See Pro', onPress: () => showProPrompt(context, 'api')},
          ]}
        />
      )}
      <Section
        title="Your keys"
        detail={`${keys.length} of ${MAX_API_KEYS}`}
        footnote={`A key acts as you, for up to ${API_REQUESTS_PER_MINUTE} requests a minute. Each counter's menu has its ID and a ready command.`}>
        {keys.map(key => (
          <ListRow
            key={key.id}
            leading={<IconTile icon={faKey} />}
            label={key.label}
            subtitle={describeKey(key)}
            isStrong
            trailing={
              <IconButton
                icon={faTrash}
                label={`Revoke ${key.label}`}
                variant="muted"
                onPress={() => revokeApiKey(context, key)}
              />
            }
          />
        ))}
      </Section>
      <CodeBlock
        label="API address"
        text={apiOrigin}
        copyLabel="Copy API address"
        onCopy={() => copyText(context, apiOrigin, 'Address')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
});
