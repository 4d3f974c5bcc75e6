import {useEffect, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import type {DateTimePickerProps} from '../../../lib/Platform/inputDevices';

export function PreviewDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [draftValue, setDraftValue] = useState(value);
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);
  const title = mode === 'date' ? 'Choose a date' : 'Choose a time';

  return createPortal(
    <dialog ref={dialogRef} className="system-dialog" onCancel={onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(draftValue);
        }}>
        <h2>{title}</h2>
        <input
          required
          aria-label={title}
          type={mode}
          value={draftValue}
          min={mode === 'date' ? minimumDate : undefined}
          max={mode === 'date' ? maximumDate : undefined}
          onChange={event => setDraftValue(event.target.value)}
        />
        <button type="submit">Confirm</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
