<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="referrer" content="no-referrer">
<title>{{.Heading}}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #111225 !important; color: #F7F7FF !important; }
  .brand { color: #ADA9FF !important; }
  .button { background: #ADA9FF !important; color: #16143C !important; }
  .code { background: #1F213A !important; }
  .muted { color: #B3B5CE !important; border-color: #292B45 !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#FFFFFF;color:#161733">
<div style="max-width:480px;margin:0 auto;padding:40px 24px;font-family:'DM Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:24px;overflow-wrap:anywhere">
<p class="brand" style="margin:0 0 32px;color:#4338D6;font-size:22px;font-weight:700;letter-spacing:-0.5px">Loggia</p>
<h1 style="margin:0 0 16px;font-size:28px;line-height:34px;letter-spacing:-0.6px">{{.Heading}}</h1>
{{range .Paragraphs}}<p style="margin:0 0 16px;white-space:pre-line">{{.}}</p>
{{end}}
{{if .ButtonURL}}<p style="margin:28px 0"><a class="button" href="{{trustURL .ButtonURL}}" style="display:block;padding:16px 24px;border-radius:18px;background:#4338D6;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{.ButtonText}}</a></p>{{end}}
{{if .Code}}<p class="muted" style="margin:0 0 8px;color:#62637A;font-size:14px">{{.CodeLabel}}</p>
<p class="code" style="margin:0;padding:16px;border-radius:14px;background:#F3F3F9;font-family:ui-monospace,Menlo,Consolas,monospace;font-size:17px;text-align:center;-webkit-user-select:all;user-select:all">{{.Code}}</p>{{end}}
{{if .Footer}}<p class="muted" style="margin:32px 0 0;padding-top:16px;border-top:1px solid #E7E7EF;color:#62637A;font-size:13px;line-height:20px">{{.Footer}}</p>{{end}}
</div>
</body>
</html>
