import { DOCUMENT_STRUCTURES, DOCUMENT_TYPES, type DocumentType } from '@gablebid/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, ListRow, PressableScale, RowGroup } from '@/components/ui';

import { DOCUMENT_TYPE_ICONS } from '../documentDisplay';

interface DocumentTypePickerProps {
  value: DocumentType;
  onSelect: (type: DocumentType) => void;
}

export function DocumentTypePicker({ value, onSelect }: DocumentTypePickerProps): ReactNode {
  return (
    <View role="radiogroup">
      <RowGroup>
        {DOCUMENT_TYPES.map((type) => {
          const { label, description } = DOCUMENT_STRUCTURES[type];
          const isSelected = type === value;
          return (
            <PressableScale
              key={type}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onSelect(type)}
            >
              <ListRow
                title={label}
                subtitle={description}
                icon={DOCUMENT_TYPE_ICONS[type]}
                trailing={
                  <Icon
                    name={isSelected ? 'check-circle' : 'circle'}
                    size={20}
                    color={isSelected ? 'primary' : 'textMuted'}
                  />
                }
              />
            </PressableScale>
          );
        })}
      </RowGroup>
    </View>
  );
}
