import { useTranslation } from 'react-i18next';
import { isAdminRole } from '../../../domain/model/staff';
import type { Answer, Question } from '../../../domain/staffImport/staffPreview';
import type { StaffImport } from '../../hooks/imports/useStaffImport';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SelectField } from '../common/SelectField';

/** A wrongly mapped column would otherwise ask about every row. */
const MAX_OPEN_QUESTION_COUNT = 20;

interface QuestionFieldProps {
  question: Question;
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
}

function QuestionField({ question, answer, onAnswer }: QuestionFieldProps) {
  const { t } = useTranslation();
  const { roleOptions, departmentOptions } = useAssignmentOptions();
  const { kind, text, rowNumbers } = question;
  const existingOptions = {
    role: roleOptions.filter(({ value }) => !isAdminRole(value)),
    department: departmentOptions,
    namesake: [],
  }[kind];
  const createOption = { value: 'create', label: t(`staffImport.answers.create.${kind}`) };
  const omitOption = { value: 'omit', label: t(`staffImport.answers.omit.${kind}`) };
  const canCreate = text !== '' && !question.isAdminRole;
  const rowText =
    rowNumbers.length === 1
      ? t('tableImport.row', { number: rowNumbers[0] })
      : t('staffImport.questions.rowCount', { number: rowNumbers.length });

  function getHint(): string {
    if (question.isAdminRole) return t('staffImport.questions.adminHint');
    const isNewRole = kind === 'role' && answer === 'create';
    return isNewRole ? t('staffImport.questions.newRoleHint', { role: t('role.nurse') }) : rowText;
  }

  return (
    <SelectField
      label={
        text === '' && kind !== 'namesake'
          ? t(`staffImport.questions.empty.${kind}`)
          : t(`staffImport.questions.${kind}`, { text })
      }
      hint={getHint()}
      options={[...(canCreate ? [createOption] : []), ...existingOptions, omitOption]}
      value={typeof answer === 'object' ? answer.id : (answer ?? null)}
      onChange={(value) => onAnswer(value === 'create' || value === 'omit' ? value : { id: value })}
    />
  );
}

/** Asks once about each unknown role or department. Renders nothing without a question. */
export function StaffQuestionsCard({ staffImport }: { staffImport: StaffImport }) {
  const { t } = useTranslation();
  const { preview, answers, setAnswer } = staffImport;
  const questions = preview?.questions ?? [];
  const answeredCount = questions.filter(({ key }) => answers[key] !== undefined).length;
  if (questions.length === 0) return null;

  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('staffImport.questions.title')}
      </AppText>
      {questions.slice(0, answeredCount + MAX_OPEN_QUESTION_COUNT).map((question) => (
        <QuestionField
          key={question.key}
          question={question}
          answer={answers[question.key]}
          onAnswer={(answer) => setAnswer(question.key, answer)}
        />
      ))}
    </Card>
  );
}
