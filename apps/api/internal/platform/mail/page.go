package mail

import (
	"io"
	"net/http"
)

// WritePage sends m as the page behind a link in an e-mail.
func (m Message) WritePage(writer http.ResponseWriter) error {
	document, err := m.RenderHTML()
	if err != nil {
		return err
	}
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("X-Robots-Tag", "noindex")
	_, err = io.WriteString(writer, document)
	return err
}
