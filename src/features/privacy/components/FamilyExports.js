import { useTranslation } from 'react-i18next';

import { Avatar, Icon, ListRow, RowGroup, Section, Spinner } from '@/components/ui';

import { useDependantExportMutation } from '../api';
import { useManagedDependants } from '../useManagedDependants';

function ExportRow({ dependant: { id, name } }) {
  const { t } = useTranslation();
  const dataExport = useDependantExportMutation(id);
  return (
    <ListRow
      leading={<Avatar id={id} name={name} />}
      title={name}
      subtitle={t('privacy.family.download')}
      trailing={dataExport.isPending ? <Spinner /> : <Icon name="download" color="primaryText" />}
      onPress={() => dataExport.mutate()}
    />
  );
}

export function FamilyExports() {
  const { t } = useTranslation();
  const dependants = useManagedDependants();
  if (dependants.length === 0) return null;
  return (
    <Section title={t('privacy.family.title')}>
      <RowGroup>
        {dependants.map((dependant) => (
          <ExportRow key={dependant.id} dependant={dependant} />
        ))}
      </RowGroup>
    </Section>
  );
}
