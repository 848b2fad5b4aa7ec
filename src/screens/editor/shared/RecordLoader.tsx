import { useId, useState, type ReactNode } from 'react';

import { useEditorQuery } from '../../../api/editor';
import { QueryFallback } from '../../../components/feedback/QueryView';
import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { AppBar } from '../../../components/layout/AppBar';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { radii, sizes } from '../../../styles/theme';

interface RecordLoaderProps<Stored> {
  title: string;
  fetchRecord: () => Promise<Stored>;
  children: (record: Stored) => ReactNode;
}

function FormSkeleton() {
  return (
    <Skeleton>
      {[1, 2, 3, 4].map((key) => (
        <Card key={key}>
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={sizes.control} radius={radii.tile} />
        </Card>
      ))}
    </Skeleton>
  );
}

/** Fetches a form's record once, and holds it in state so that no cache removal unmounts the form. */
export function RecordLoader<Stored>({ title, fetchRecord, children }: RecordLoaderProps<Stored>) {
  const [record, setRecord] = useState<Stored>();
  const query = useEditorQuery(['record', useId()], fetchRecord, { enabled: !record });
  if (record) return children(record);
  if (query.data) setRecord(query.data);
  return (
    <Screen header={<AppBar title={title} />}>
      <ScrollPage>
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      </ScrollPage>
    </Screen>
  );
}
