import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useStores } from '../StoresContext'
import type { ExportState } from './createExportStore'

/** The export state. The job and its file end when the calling screen unmounts. */
export function useExport(): ExportState {
  const { exporter } = useStores()
  useEffect(() => () => void exporter.getState().closeExport(), [exporter])
  return useStore(exporter)
}
