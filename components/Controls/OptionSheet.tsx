import type {ReactNode} from 'react';
import {Card} from './Card';
import type {IconDefinition} from './Icon';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconDefinition;
}

interface Props<Value> {
  isVisible: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet {...sheetProps}>
      <Card>
        {options.map(({value: optionValue, ...rowProps}) => (
          <OptionRow
            key={String(optionValue)}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(optionValue);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
