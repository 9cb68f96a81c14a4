import { useState, type ReactElement } from 'react'
import { View, type LayoutRectangle } from 'react-native'
import type { HtmlViewProps } from '@/ports/export/export_ports'

/** An iframe ignores the page's viewport tag, so this scales it as a phone's web view would. */
export function BrowserHtmlView({ html, label }: HtmlViewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>()
  const pageWidth = Number(/name="viewport" content="width=(\d+)"/.exec(html)?.[1])
  const scale = (layout?.width ?? 0) / pageWidth
  return (
    <View
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={{ flex: 1, overflow: 'hidden' }}
    >
      {layout && scale > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          tabIndex={-1}
          width={pageWidth}
          height={layout.height / scale}
          style={{ position: 'absolute', border: 0, scale, transformOrigin: '0 0' }}
        />
      )}
    </View>
  )
}
