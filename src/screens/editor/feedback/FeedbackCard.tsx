import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateFeedback } from '../../../api/editorFeedback';
import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/controls/Button';
import { Chip } from '../../../components/controls/Chip';
import { showErrorToast, showToast } from '../../../components/feedback/toast';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/primitives/IconTile';
import { Text } from '../../../components/primitives/Text';
import { useLondonNow } from '../../../components/useLondonNow';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { spacing } from '../../../styles/theme';
import { formatRelativeDay, getLondonDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { RowText } from '../shared/RowText';

import { buildReplyUrl } from './replyUrl';

export function FeedbackCard({ feedback }: { feedback: Schemas['Feedback'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const updateFeedback = useUpdateFeedback();
  const today = useLondonNow().date;
  const { id, type, message, venueName, replyEmail, handled } = feedback;
  const received = getLondonDateTime(feedback.createdAt);
  const isMissingVenue = type === 'missing_venue';

  async function setHandled(isHandled: boolean) {
    try {
      await updateFeedback({ id, handled: isHandled });
    } catch (error) {
      showErrorToast(error);
      return;
    }
    if (isHandled) {
      const undo = { label: t('common.undo'), onPress: () => void setHandled(false) };
      showToast({ message: t('editor.feedback.markedHandled'), action: undo });
    }
  }

  return (
    <Card role="article">
      <View style={styles.header}>
        <IconTile
          icon={isMissingVenue ? 'location-outline' : 'bulb-outline'}
          tone={handled ? 'neutral' : 'primary'}
        />
        <RowText
          title={t(`editor.feedback.types.${type}`)}
          details={joinDetails([
            `${formatRelativeDay(received.date, today)}, ${received.time}`,
            replyEmail ?? t('editor.feedback.noReplyAddress'),
          ])}
          tags={handled ? [{ tone: 'success', label: t('editor.feedback.handled') }] : []}
        />
      </View>
      <View>
        {venueName ? <Text variant="bodyStrong">{venueName}</Text> : null}
        <Text selectable>{message}</Text>
      </View>
      {isMissingVenue || replyEmail ? (
        <View style={styles.actions}>
          {isMissingVenue && (
            <Chip
              icon="add"
              label={t('editor.feedback.addVenue')}
              onPress={() => navigation.navigate('EditorVenue', { name: venueName })}
            />
          )}
          {replyEmail ? (
            <Chip
              icon="mail-outline"
              label={t('editor.feedback.reply')}
              onPress={() => void openUrl(buildReplyUrl(replyEmail, message))}
            />
          ) : null}
        </View>
      ) : null}
      <Button
        variant={handled ? 'text' : 'secondary'}
        icon={handled ? 'arrow-undo-outline' : 'checkmark'}
        label={t(handled ? 'editor.feedback.markUnhandled' : 'editor.feedback.markHandled')}
        onPress={() => setHandled(!handled)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
