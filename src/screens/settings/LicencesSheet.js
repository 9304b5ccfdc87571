import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { QueryContent } from '../../components/feedback/QueryContent';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { ThemedText } from '../../components/theme/ThemedText';

async function loadLicences() {
  return (await import('../../../assets/licenses.generated.json')).default;
}

export function LicencesSheet({ onClose }) {
  const licenceQuery = useQuery({ queryKey: ['licences'], queryFn: loadLicences });
  const [openLicence, setOpenLicence] = useState(null);

  function renderLicence(licence) {
    return (
      <ListRow
        key={licence.name}
        label={licence.name}
        detail={licence.license}
        hasChevron
        onPress={() => setOpenLicence(licence)}
      />
    );
  }

  return (
    <>
      <BottomSheet title="Licences" onClose={onClose}>
        <ThemedText color="secondaryTextColor">
          Gigstave is built with these open-source fonts and libraries.
        </ThemedText>
        <QueryContent query={licenceQuery}>
          {(licences) => <RowGroup isRaised>{licences.map(renderLicence)}</RowGroup>}
        </QueryContent>
      </BottomSheet>
      {openLicence && (
        <BottomSheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <ThemedText variant="detail" color="secondaryTextColor" selectable>
            {openLicence.text}
          </ThemedText>
        </BottomSheet>
      )}
    </>
  );
}
