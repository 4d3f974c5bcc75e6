import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {AppContext} from '../../../lib/Services/appContext';
import {
  buyPro,
  restorePro,
  type PurchaseOutcome,
} from '../../../lib/Services/purchaseService';
import {Button} from '../../Controls';
import {useIsOffline} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useAsyncValue} from '../../Hooks/useAsyncValue';
import {PurchaseNotice} from './PurchaseNotice';

type StoreFlow = (context: AppContext) => Promise<PurchaseOutcome>;

export function PurchasePanel() {
  const context = useAppContext();
  const {billing} = context.services;
  const isOffline = useIsOffline();
  const {result: product, reloadValue: reloadProduct} = useAsyncValue(
    useCallback(() => billing.getProduct(), [billing]),
  );
  const [runningFlow, setRunningFlow] = useState<'buy' | 'restore' | null>(
    null,
  );
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  async function runFlow(name: 'buy' | 'restore', flow: StoreFlow) {
    setOutcome(null);
    setRunningFlow(name);
    setOutcome(await flow(context));
    setRunningFlow(null);
  }

  const hasStoreFailed = product?.isOk === false;
  const productProblem = isOffline ? 'offline' : 'store_unavailable';
  return (
    <>
      <PurchaseNotice
        outcome={outcome ?? (hasStoreFailed ? productProblem : null)}
        style={styles.notice}
      />
      {hasStoreFailed ? (
        <Button label="Try again" onPress={reloadProduct} />
      ) : (
        <Button
          label={
            product?.isOk
              ? `Unlock for ${product.value.displayPrice}, once`
              : 'Getting the price'
          }
          isBusy={!product || runningFlow === 'buy'}
          isDisabled={runningFlow === 'restore'}
          onPress={() => runFlow('buy', buyPro)}
        />
      )}
      <Button
        label="Restore purchase"
        variant="text"
        isBusy={runningFlow === 'restore'}
        isDisabled={runningFlow === 'buy'}
        onPress={() => runFlow('restore', restorePro)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: 8},
});
