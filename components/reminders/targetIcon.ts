import type { TargetSummary } from '@/services/reminders/targets';
import type { IconName, Palette } from '@/theme';

/** The icon and color of the target's loudest sound. An empty or missing target gets a neutral one. */
export function getTargetIcon(
  summary: TargetSummary | null,
  palette: Palette,
): { icon: IconName; tint: string } {
  if (!summary?.lead) return { icon: 'layers-outline', tint: palette.quiet };
  return { icon: summary.lead.icon, tint: palette.kinds[summary.lead.kind] };
}
