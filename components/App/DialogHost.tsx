import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCircleQuestion} from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Button, EmptyState, Sheet} from '../Controls';
import {useAppContext} from '../Hooks/useAppContext';

const DIALOG_ICONS = {
  conflict: faArrowsRotate,
  warning: faTriangleExclamation,
  delete: faTrash,
  question: faCircleQuestion,
};

export function DialogHost() {
  const dialog = useStore(
    useAppContext().stores.overlays,
    state => state.dialogs[0],
  );
  if (!dialog) {
    return null;
  }
  const {icon, title, message, confirmLabel, cancelLabel, isDestructive} =
    dialog;
  return (
    <Sheet
      isVisible
      isTitleHidden
      title={title}
      onClose={() => dialog.submitAnswer(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => dialog.submitAnswer(true)}
          />
          {cancelLabel !== undefined && (
            <Button
              label={cancelLabel}
              variant="text"
              onPress={() => dialog.submitAnswer(false)}
            />
          )}
        </>
      }>
      <EmptyState
        icon={DIALOG_ICONS[icon]}
        title={title}
        message={message}
        isDestructive={isDestructive}
        style={styles.question}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  question: {paddingHorizontal: 8, paddingBottom: 8},
});
