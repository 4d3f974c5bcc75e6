import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {selectIsPro} from '../../../lib/Stores/accountStore';
import type {ScreenProps} from '../../../types/navigation';
import {Button, HeroScreen} from '../../Controls';
import {useIsPro} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useAutoClose} from '../../Hooks/useAutoClose';
import {ProBenefits} from './ProBenefits';
import {ProHero} from './ProHero';
import {PurchasePanel} from './PurchasePanel';

export function ProModal({navigation}: ScreenProps<'Pro'>) {
  const context = useAppContext();
  const {overlays, account} = context.stores;
  const reason = useStore(overlays, state => state.proPrompt?.reason ?? null);
  const isPro = useIsPro();
  const [wasPro] = useState(isPro);
  const closeModal = () => navigation.goBack();

  // Answers after the screen has left the stack, since the resumed action may navigate.
  useEffect(
    () => () =>
      overlays
        .getState()
        .proPrompt?.submitAnswer(selectIsPro(account.getState())),
    [overlays, account],
  );

  // Also covers a pending purchase that completes while the screen is open.
  useAutoClose(isPro && !wasPro && reason !== null);

  return (
    <HeroScreen
      hero={
        <ProHero
          reason={reason}
          isPro={isPro}
          isCelebrating={isPro && !wasPro}
          onClose={closeModal}
        />
      }
      contentStyle={styles.content}
      footer={
        isPro ? <Button label="Done" onPress={closeModal} /> : <PurchasePanel />
      }>
      <ProBenefits isPro={isPro} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 16, paddingTop: 8, paddingHorizontal: 24},
});
