import { useState } from 'react';
import { showToast } from '../../components/feedback/feedbackStore';
import type { Trip } from '../../model/trip';
import { buildCalendar } from '../../planning/export/calendar';
import type { ExportOptions } from '../../planning/export/exportOptions';
import { toFileName } from '../../planning/export/fileName';
import { buildPlanDocument } from '../../planning/export/planDocument';
import { redactPlan, type RedactedPlan } from '../../planning/export/redactPlan';
import { shareTextFile } from '../../services/files';
import { exportPdf } from '../../services/print';
import { useServices } from '../../services/services';
import { useUnits } from '../../store/hooks';
import { usePlanContext } from '../../store/planContext';
import { renderHtml } from './renderHtml';

interface ExportActions {
  isExporting: boolean;
  sharePdf: () => void;
  shareCalendar: () => void;
}

/** Builds each file on demand, because the preview can lag behind a switch that was just turned off. */
export function useExportActions(trip: Trip, options: ExportOptions): ExportActions {
  const context = usePlanContext();
  const units = useUnits();
  const { clock } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function runExport(
    fileLabel: string,
    exportFile: (plan: RedactedPlan) => Promise<void>,
  ): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    try {
      await exportFile(redactPlan(trip, context, options.includedDetails));
    } catch {
      showToast({
        status: 'fail',
        message: `The ${fileLabel} could not be shared. Check that there is free space, then try again.`,
      });
    } finally {
      setIsExporting(false);
    }
  }

  return {
    isExporting,
    sharePdf: () =>
      runExport('PDF', (plan) =>
        exportPdf({
          name: toFileName(plan.trip.name),
          html: renderHtml(buildPlanDocument(plan, options.sections, units)),
        }),
      ),
    shareCalendar: () =>
      runExport('calendar file', (plan) =>
        shareTextFile({
          name: `${toFileName(plan.trip.name)}.ics`,
          content: buildCalendar(plan, clock.now()),
          mimeType: 'text/calendar',
          uti: 'com.apple.ical.ics',
        }),
      ),
  };
}
