import { useDispatch } from 'react-redux';

import { messageDiscarded } from '../../store/outboxSlice';
import { copyText } from '../../utils/clipboard';
import { MenuSheet } from '../common/MenuSheet';
import { BlockSheet } from '../moderation/BlockSheet';
import { ReportSheet } from '../moderation/ReportSheet';

/** Renders the sheet that `sheet.name` names. `onChange` receives the next sheet, or null. */
export function ChatSheet({ sheet, conversationId, person, onChange }) {
  const dispatch = useDispatch();
  const closeSheet = () => onChange(null);
  const buildReportItem = (target) => ({
    label: 'Report',
    icon: 'flag-outline',
    onPress: () => onChange({ name: 'report', target }),
  });

  if (sheet.name === 'block') {
    return <BlockSheet person={person} onClose={closeSheet} />;
  }
  if (sheet.name === 'report') {
    return <ReportSheet target={sheet.target} author={person} onClose={closeSheet} />;
  }
  if (sheet.name === 'messageMenu') {
    const { body, messageId, state } = sheet.message;
    const items = [
      { label: 'Copy', icon: 'copy-outline', onPress: () => copyText(body) },
      // An unsent message has no id on the server.
      messageId && buildReportItem({ targetType: 'message', targetId: messageId, conversationId }),
      state === 'pending' && {
        label: 'Stop sending',
        icon: 'trash-outline',
        color: 'danger',
        onPress: () => dispatch(messageDiscarded(sheet.message)),
      },
    ];
    return <MenuSheet title="This message" items={items} onClose={closeSheet} />;
  }
  const items = [
    buildReportItem({ targetType: 'profile', targetId: person.userId }),
    {
      label: 'Block',
      icon: 'ban-outline',
      color: 'danger',
      onPress: () => onChange({ name: 'block' }),
    },
  ];
  return <MenuSheet title={person.displayName} items={items} onClose={closeSheet} />;
}
