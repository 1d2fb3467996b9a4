import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Ticket } from '../../components/Ticket';
import type { Leg } from '../../model/leg';
import type { CheckedLeg } from '../../planning/flights/flightCheck';

interface CheckedTicketProps {
  checkedLeg: CheckedLeg;
  onEdit: (leg: Leg) => void;
}

/** An editable ticket under any problems with its entries. */
export const CheckedTicket = memo(function CheckedTicket({
  checkedLeg: { leg, findings },
  onEdit,
}: CheckedTicketProps): ReactElement {
  return (
    <View className="gap-3">
      {findings.map(({ id, status, title, reason }) => (
        <Notice key={id} status={status} title={title} reason={reason} />
      ))}
      <Ticket leg={leg} onPress={() => onEdit(leg)} />
    </View>
  );
});
