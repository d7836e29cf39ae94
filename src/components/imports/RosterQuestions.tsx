import { compact, range, sortBy, union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addMonths, DATE_ORDERS } from '../../../domain/rosters/dates';
import type { NameQuestion, RosterPlan } from '../../../domain/rosters/rosterPlan';
import type { RosterReading } from '../../../domain/rosters/rosterReading';
import type { RosterImport } from '../../hooks/imports/useRosterImport';
import { useMemberNames } from '../../hooks/schedule/useMemberNames';
import { formatDay } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SelectField } from '../common/SelectField';
import { RosterCodeField } from './RosterCodeField';

const LEAVE_OUT = 'leaveOut';
const MIN_CODE_FIELD_WIDTH = 176;
/** A wrongly chosen column can raise thousands of questions. Each answer reveals the next. */
const MAX_OPEN_QUESTION_COUNT = 20;

function limitQuestions<Question>(questions: Question[], isOpen: (question: Question) => boolean) {
  const firstHiddenQuestion = questions.filter(isOpen)[MAX_OPEN_QUESTION_COUNT];
  return questions.slice(
    0,
    firstHiddenQuestion ? questions.indexOf(firstHiddenQuestion) : undefined,
  );
}

interface RosterQuestionsProps {
  rosterImport: RosterImport;
  reading: RosterReading;
  plan: RosterPlan;
}

function FileQuestions({ rosterImport, reading, plan }: RosterQuestionsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { orderQuestion, monthQuestion } = reading;
  const { departmentQuestion } = plan;
  if (!orderQuestion && !monthQuestion && !departmentQuestion) return null;

  const nearbyMonths = range(-1, 12).map((offset) =>
    addMonths(rosterImport.today.slice(0, 7), offset),
  );
  const months = union(nearbyMonths, compact([monthQuestion?.month])).sort();
  return (
    <Card>
      {orderQuestion && (
        <SelectField
          label={t('rosterImport.orderQuestion', { date: orderQuestion.text })}
          options={DATE_ORDERS.map((value) => {
            const day = orderQuestion.days[value];
            const parts = [t(`rosterImport.${value}`), day && formatDay(day, 'date', language)];
            return { value, label: compact(parts).join(' · ') };
          })}
          value={rosterImport.order ?? null}
          onChange={(order) => rosterImport.answer({ order })}
        />
      )}
      {monthQuestion && (
        <SelectField
          label={t('rosterImport.monthQuestion')}
          options={months.map((value) => ({
            value,
            label: formatDay(`${value}-01`, 'monthAndYear', language),
          }))}
          value={monthQuestion.month}
          onChange={(firstMonth) => rosterImport.answer({ firstMonth })}
        />
      )}
      {departmentQuestion && (
        <SelectField
          label={t('rosterImport.departmentQuestion')}
          options={departmentQuestion.names.map((name) => ({ value: name, label: name }))}
          value={departmentQuestion.name ?? null}
          onChange={(departmentName) => rosterImport.answer({ departmentName })}
        />
      )}
    </Card>
  );
}

function NameQuestions({ rosterImport, plan }: RosterQuestionsProps) {
  const { t } = useTranslation();
  const { members } = rosterImport;
  const getName = useMemberNames(members);
  const isOpen = ({ staffId }: NameQuestion) => staffId === undefined;
  const openQuestions = plan.nameQuestions.filter(isOpen);
  if (plan.nameQuestions.length === 0) return null;

  function leaveOutOpenNames() {
    const answers = plan.nameQuestions.map(({ key, staffId = null }) => [key, staffId] as const);
    rosterImport.answer({ staffIds: new Map(answers) });
  }

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('rosterImport.namesTitle')}
      </AppText>
      <AppText variant="secondary" tone="muted">
        {t('rosterImport.namesHint')}
      </AppText>
      {limitQuestions(plan.nameQuestions, isOpen).map(
        ({ key, name, rowNumber, candidateIds, staffId }) => (
          <SelectField
            key={key}
            label={compact([name, rowNumber && t('tableImport.row', { number: rowNumber })]).join(
              ' · ',
            )}
            options={[
              { value: LEAVE_OUT, label: t('rosterImport.leaveOut') },
              ...sortBy(members, [({ id }) => !candidateIds.includes(id)]).map(({ id }) => ({
                value: id,
                label: getName(id),
              })),
            ]}
            value={staffId === null ? LEAVE_OUT : (staffId ?? null)}
            onChange={(value) => rosterImport.answerName(key, value === LEAVE_OUT ? null : value)}
          />
        ),
      )}
      {openQuestions.length > 1 && (
        <Button
          variant="outline"
          label={t('rosterImport.leaveOutRest')}
          onPress={leaveOutOpenNames}
        />
      )}
    </Card>
  );
}

function CodeQuestions({ rosterImport, plan }: RosterQuestionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyle = {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CODE_FIELD_WIDTH * useFontScale(),
  };
  if (plan.codeQuestions.length === 0) return null;

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('rosterImport.codesTitle')}
      </AppText>
      <AppText variant="secondary" tone="muted">
        {t('rosterImport.codesHint')}
      </AppText>
      <View style={styles.fields}>
        {limitQuestions(plan.codeQuestions, ({ times }) => times === undefined).map((question) => (
          <View key={question.code} style={fieldStyle}>
            <RosterCodeField
              question={question}
              onAnswer={(times) => rosterImport.answerCode({ code: question.code, times })}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Answered questions stay, so that an answer can be changed. */
export function RosterQuestions(props: RosterQuestionsProps) {
  return (
    <>
      <FileQuestions {...props} />
      <NameQuestions {...props} />
      <CodeQuestions {...props} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
}));
