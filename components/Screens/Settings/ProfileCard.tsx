import {useState} from 'react';
import {useStore} from 'zustand';
import {Avatar, Card, ListRow, Sheet} from '../../Controls';
import {useDeviceId} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {DisplayNameEditor} from './DisplayNameEditor';

export function ProfileCard() {
  const {identity} = useAppContext().stores;
  const displayName = useStore(identity, state => state.displayName ?? '');
  const deviceId = useDeviceId();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);
  return (
    <>
      <Card>
        <ListRow
          aria-label={`Change your name, ${displayName}`}
          leading={<Avatar id={deviceId ?? ''} name={displayName} size={44} />}
          label={displayName}
          subtitle="No account. Just this name."
          isStrong
          onPress={() => setIsEditing(true)}
        />
      </Card>
      <Sheet isVisible={isEditing} title="Your name" onClose={closeEditor}>
        <DisplayNameEditor displayName={displayName} onSaved={closeEditor} />
      </Sheet>
    </>
  );
}
