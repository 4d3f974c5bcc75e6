import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Card} from './Card';
import {SectionHeader} from './SectionHeader';

interface Props {
  title?: string;
  detail?: string;
  footnote?: string;
  /** The card's rows. */
  children: ReactNode;
}

/** A card of rows with a header above it and a footnote below it. */
export function Section({title, detail, footnote, children}: Props) {
  return (
    <View>
      {title ? <SectionHeader title={title} detail={detail} /> : null}
      <Card>{children}</Card>
      {footnote ? (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {paddingHorizontal: 6, paddingTop: 8},
});
