import { useState } from 'react';

import packageJson from '../../../package.json';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { LicencesSheet } from './LicencesSheet';

export function AboutGroup() {
  const [isShowingLicences, setIsShowingLicences] = useState(false);
  return (
    <>
      <RowGroup title="About">
        <ListRow label="Gigstave" detail={`Version ${packageJson.version}`} />
        <ListRow label="Licences" hasChevron onPress={() => setIsShowingLicences(true)} />
      </RowGroup>
      {isShowingLicences && <LicencesSheet onClose={() => setIsShowingLicences(false)} />}
    </>
  );
}
