import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimeRange } from '../../../domain/model/shift';
import { timeRangeSchema } from '../../../domain/requests/shifts';
import type { CodeQuestion } from '../../../domain/rosters/rosterPlan';
import { getTimeRangeKey } from '../../../domain/shifts/schedule';
import { useRequestForm } from '../../hooks/useRequestForm';
import { FormSheet } from '../auth/FormSheet';
import { SelectField } from '../common/SelectField';
import { formatTimeRange } from '../schedule/scheduleLabels';
import { TimeRangeFields } from '../schedule/TimeRangeFields';

const NO_SHIFT = 'noShift';
const OTHER_TIMES = 'otherTimes';
const DAY_TIMES = { start: '07:00', end: '19:00' };
const COMMON_TIMES = [
  DAY_TIMES,
  { start: '19:00', end: '07:00' },
  { start: '07:00', end: '15:00' },
  { start: '15:00', end: '23:00' },
  { start: '23:00', end: '07:00' },
];

interface RosterCodeFieldProps {
  question: CodeQuestion;
  onAnswer: (times: TimeRange | null) => void;
}

function OtherTimesSheet({
  question,
  onAnswer,
  onClose,
}: RosterCodeFieldProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useRequestForm({
    schema: timeRangeSchema,
    defaultValues: question.times ?? DAY_TIMES,
    onSubmit: (times) => {
      onAnswer(times);
      onClose();
    },
  });
  return (
    <FormSheet title={question.text} form={form} submitLabel={t('common.done')} onClose={onClose}>
      <TimeRangeFields control={form.control} />
    </FormSheet>
  );
}

export function RosterCodeField({ question, onAnswer }: RosterCodeFieldProps) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { times } = question;
  const choices = uniqBy(times ? [...COMMON_TIMES, times] : COMMON_TIMES, getTimeRangeKey);

  function selectValue(value: string) {
    if (value === OTHER_TIMES) setIsEditing(true);
    else onAnswer(choices.find((choice) => getTimeRangeKey(choice) === value) ?? null);
  }

  const selectedValue = times ? getTimeRangeKey(times) : NO_SHIFT;
  return (
    <>
      <SelectField
        label={question.text}
        options={[
          { value: NO_SHIFT, label: t('rosterImport.noShift') },
          ...choices.map((choice) => ({
            value: getTimeRangeKey(choice),
            label: formatTimeRange(choice),
          })),
          { value: OTHER_TIMES, label: t('rosterImport.otherTimes') },
        ]}
        value={times === undefined ? null : selectedValue}
        onChange={selectValue}
      />
      {isEditing && (
        <OtherTimesSheet
          question={question}
          onAnswer={onAnswer}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
