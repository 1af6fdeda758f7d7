import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { AppText, MenuRow, OptionRow, RowGroup, Sheet } from '@/components/common';

interface ChoiceRowProps<Option extends string> {
  icon: LucideIcon;
  title: string;
  note?: string;
  options: readonly Option[];
  selectedOption: Option;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A row that shows the selected option, and opens a sheet with all of them. */
export function ChoiceRow<Option extends string>({
  icon,
  title,
  note,
  options,
  selectedOption,
  getLabel,
  onSelect,
}: ChoiceRowProps<Option>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon={icon}
        title={title}
        value={getLabel(selectedOption)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <RowGroup>
          {options.map((option) => (
            <OptionRow
              key={option}
              title={getLabel(option)}
              isSelected={option === selectedOption}
              onPress={() => {
                setIsOpen(false);
                onSelect(option);
              }}
            />
          ))}
        </RowGroup>
        {note ? (
          <AppText variant="label" tone="muted" align="center">
            {note}
          </AppText>
        ) : null}
      </Sheet>
    </>
  );
}
