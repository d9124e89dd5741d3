import type { Root } from 'react-dom/client'
import { PreviewPage } from './PreviewPage'
import './panel.css'

export function renderPreviewPage(root: Root): void {
  root.render(<PreviewPage />)
}
