import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { joinSentences } from '../model/text';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CheckboxRowProps extends PropsWithChildren {
  title: string;
  detail?: string;
  warning?: string;
  /** What `children` show, for screen readers. */
  spokenDetail?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Controls to the right of the row, outside its touch target. */
  trailing?: ReactNode;
}

/** `children` appear under the detail and must not be interactive. */
export function CheckboxRow({
  title,
  detail,
  warning,
  spokenDetail,
  isChecked,
  onChange,
  trailing,
  children,
}: CheckboxRowProps): ReactElement {
  return (
    <View className="flex-row items-start">
      <Touchable
        role="checkbox"
        label={title}
        accessibilityHint={joinSentences([warning, spokenDetail, detail])}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className={`flex-1 flex-row gap-3 py-3 pl-4 ${trailing ? '' : 'pr-4'}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-badge border-2 ${isChecked ? 'border-primary bg-primary' : 'border-field-edge'}`}
        >
          {isChecked && <Icon name="checkmark" size={18} color="on-primary" />}
        </View>
        <View className="flex-1 gap-1">
          <Text
            variant="row"
            tone={isChecked ? 'muted' : 'title'}
            className={isChecked ? 'line-through' : ''}
          >
            {title}
          </Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
          {warning ? (
            <Text variant="caption" tone="warn">
              {warning}
            </Text>
          ) : null}
          {children}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
