import { useTranslation } from 'react-i18next';
import { useStaffSession } from '../../hooks/useSession';
import { ListRow } from '../common/ListRow';
import { ListSection } from '../common/ListSection';
import { listAdminSections } from './adminSections';
import { useSectionNavigation } from './useSectionNavigation';

/** The management sections that the user may open. */
export function SectionList({ title }: { title?: string }) {
  const { t } = useTranslation();
  const { staff } = useStaffSession();
  const { openSection } = useSectionNavigation();
  return (
    <ListSection title={title}>
      {listAdminSections(staff).map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`admin.sections.${name}.title`)}
          subtitle={t(`admin.sections.${name}.description`)}
          onPress={() => openSection(name)}
        />
      ))}
    </ListSection>
  );
}
