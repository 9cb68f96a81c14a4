import type { ReactElement } from 'react'
import { WebView } from 'react-native-webview'
import type { HtmlViewProps } from '@/ports/export/export_ports'

export function NativeHtmlView({ html, label }: HtmlViewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      // The library requires this for an `html` source. The page has no links.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      textZoom={100}
    />
  )
}
