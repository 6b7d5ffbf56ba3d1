import { Grid, Skeleton } from '@/design-system';

export function DashboardSkeleton({ hasPanel = true }: { hasPanel?: boolean }) {
  return (
    <>
      {hasPanel && <Skeleton height={204} />}
      <Skeleton height={68} />
      <Skeleton height={26} width={96} />
      <Grid>
        <Skeleton height={144} />
        <Skeleton height={144} />
      </Grid>
    </>
  );
}
