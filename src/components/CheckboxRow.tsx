import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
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

function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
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
  const [pendingValue, setPendingValue] = useState<boolean>();
  const isShownChecked = pendingValue ?? isChecked;

  // The row paints first, because `onChange` saves the trip and re-renders the whole screen.
  function handlePress(): void {
    setPendingValue(!isShownChecked);
    runAfterPaint(() => {
      onChange(!isShownChecked);
      setPendingValue(undefined);
    });
  }

  return (
    <View className="flex-row items-start">
      <Touchable
        role="checkbox"
        label={title}
        accessibilityHint={joinSentences([warning, spokenDetail, detail])}
        aria-checked={isShownChecked}
        onPress={handlePress}
        className={`flex-1 flex-row gap-3 py-3 pl-4 ${trailing ? '' : 'pr-4'}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-badge border-2 ${isShownChecked ? 'border-primary bg-primary' : 'border-field-edge'}`}
        >
          {/* Always mounted, so that checking the row needs no new layout. */}
          <View className={isShownChecked ? 'opacity-100' : 'opacity-0'}>
            <Icon name="checkmark" size={18} color="on-primary" />
          </View>
        </View>
        <View className="flex-1 gap-1">
          <Text
            variant="row"
            tone={isShownChecked ? 'muted' : 'title'}
            className={isShownChecked ? 'line-through' : ''}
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
