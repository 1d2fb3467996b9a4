import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { FAILURE_MESSAGES, type ImportFailure } from '../../planning/import/importFailure';
import type { ConfirmationReader } from './useConfirmationReader';

/** A native text field becomes slow beyond this. The clipboard and files take far more. */
const MAX_FIELD_LENGTH = 200_000;

interface SourceStepProps {
  reader: ConfirmationReader;
  failure: ImportFailure | undefined;
  text: string;
  onChangeText: (text: string) => void;
}

export function SourceStep({ reader, failure, text, onChangeText }: SourceStepProps): ReactElement {
  return (
    <>
      {failure && <Notice status="warn" {...FAILURE_MESSAGES[failure]} />}
      <RowCard>
        <ListRow
          icon="clipboard-outline"
          title="Use what you copied"
          detail="The text of a flight or hotel confirmation"
          onPress={reader.readClipboard}
        />
        <ListRow
          icon="document-attach-outline"
          title="Choose a file"
          detail="An email, calendar file, wallet pass or web page"
          onPress={reader.readFile}
        />
      </RowCard>
      <TextField
        multiline
        label="Or paste the text here"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_FIELD_LENGTH}
        value={text}
        onChange={onChangeText}
      />
      <View className="flex-row gap-2 px-1">
        <Icon name="lock-closed-outline" size={16} />
        <Text variant="caption" className="flex-1">
          Read on this device and sent nowhere. Names, passport numbers and the text itself are not
          kept.
        </Text>
      </View>
    </>
  );
}
