import { useTranslation } from 'react-i18next';
import type { RoomImport } from '../../hooks/imports/useRoomImport';
import { SelectField } from '../common/SelectField';

/** The questions that the table leaves open. Each has the answers true and false. */
export function RoomQuestionFields({ roomImport }: { roomImport: RoomImport }) {
  const { t } = useTranslation();
  const { tableReading, answers, setAnswer } = roomImport;
  // Notes are left out until the user answers. The other questions have no default.
  const values = { ...answers, shouldAddNotes: answers.shouldAddNotes ?? false };
  const questions = [
    {
      name: 'shouldFillDown',
      isAsked: tableReading?.canFillDown,
      label: t('roomImport.emptyCells'),
      trueLabel: t('roomImport.fillDown'),
      falseLabel: t('roomImport.leaveEmpty'),
    },
    {
      name: 'hasBedCounts',
      isAsked: tableReading?.canHoldBedCounts,
      label: t('roomImport.bedCounts.label'),
      trueLabel: t('roomImport.bedCounts.counts'),
      falseLabel: t('roomImport.bedCounts.names'),
    },
    {
      name: 'shouldAddNotes',
      isAsked: tableReading?.hasNotes,
      label: t('roomImport.notes.label'),
      trueLabel: t('roomImport.notes.add'),
      falseLabel: t('rosterImport.leaveOut'),
    },
  ] as const;

  return questions
    .filter(({ isAsked }) => isAsked)
    .map(({ name, label, trueLabel, falseLabel }) => (
      <SelectField
        key={name}
        label={label}
        options={[
          { value: 'true', label: trueLabel },
          { value: 'false', label: falseLabel },
        ]}
        value={String(values[name])}
        onChange={(value) => setAnswer(name, value === 'true')}
      />
    ));
}
