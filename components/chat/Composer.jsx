import { useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_MESSAGE_LENGTH } from '../../functions/common/limits';
import { getTextLength } from '../../functions/common/text';
import { messageDraftChanged, messageQueued, selectMessageDrafts } from '../../store/outboxSlice';
import { RADII, SIZES, TYPOGRAPHY } from '../../theme/tokens';
import { createStyles } from '../../theme/useTheme';
import { describeExcessLength } from '../../utils/describeExcessLength';
import { playHaptic } from '../../utils/haptics';
import { ErrorText } from '../common/ErrorText';
import { IconButton } from '../common/IconButton';
import { Input } from '../common/Input';

const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = (SIZES.touchTarget - TYPOGRAPHY.body.lineHeight) / 2;

export function Composer({ conversationId, recipient }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
  const text = useSelector((state) => selectMessageDrafts(state)[conversationId] ?? '');
  const excessMessage = describeExcessLength(text, MAX_MESSAGE_LENGTH);
  const canSend = getTextLength(text) > 0 && !excessMessage;
  const maxHeight = MAX_LINE_COUNT * TYPOGRAPHY.body.lineHeight * fontScale + 2 * VERTICAL_PADDING;

  function sendText() {
    playHaptic();
    dispatch(messageQueued({ conversationId, recipient, text }));
  }

  return (
    <>
      <ErrorText message={excessMessage} />
      <View style={styles.row}>
        <Input
          label="Your message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={(newText) =>
            dispatch(messageDraftChanged({ conversationId, text: newText }))
          }
          style={[styles.input, { maxHeight }]}
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          size={22}
          color={canSend ? 'onFill' : 'textSecondary'}
          isDisabled={!canSend}
          onPress={sendText}
          style={[styles.send, canSend && styles.sendEnabled]}
        />
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    paddingHorizontal: 16,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
  send: { borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  sendEnabled: { backgroundColor: colors.primary },
}));
