{{- /* Mail clients drop style sheets, so the light theme is inline. Colours follow the app's theme. */ -}}
<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>{{.Title}}</title>
{{- if .CanonicalURL}}
<link rel="canonical" href="{{.CanonicalURL}}">
<meta name="description" content="{{.Summary}}">
<meta property="og:site_name" content="Hereabouts">
<meta property="og:type" content="website">
<meta property="og:url" content="{{.CanonicalURL}}">
<meta property="og:title" content="{{.Heading}}">
<meta property="og:description" content="{{.Summary}}">
{{- with .Image}}
<meta property="og:image" content="{{.URL}}">
<meta property="og:image:alt" content="{{.AltText}}">
{{- end}}
<meta name="twitter:card" content="{{if .Image}}summary_large_image{{else}}summary{{end}}">
{{- end}}
<style>
@media (prefers-color-scheme: dark) {
  .page, .panel { background: #12191C !important }
  .header { background: linear-gradient(90deg, #14566A, #4A4232) !important }
  .card { background: #1B2529 !important }
  .card, .fact { border-color: #2B383D !important }
  .text { color: #F3F0EA !important }
  .secondary { color: #A9B4B8 !important }
  .button { background: #7DCBE3 !important; color: #0B2730 !important }
  .primary { background: #173A45 !important; color: #7DCBE3 !important }
  .warning { background: #3B3218 !important; color: #E5C46B !important }
  .error { background: #452127 !important; color: #F29CA7 !important }
}
</style>
</head>
<body class="page" style="margin:0;background:#F5F3F0;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
{{- with .Summary}}
<div style="display:none">{{.}}</div>
{{- end}}
<table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed;background:#F5F3F0;font-size:15px;line-height:22px;overflow-wrap:break-word">
<tr><td class="header" style="padding:20px 16px;background-color:#6CC5DF;background-image:linear-gradient(90deg,#6CC5DF,#E8DCC8)">
<div class="text" style="max-width:520px;margin:0 auto;font:600 24px/30px Fraunces,Georgia,serif;color:#2A2A2A">Hereabouts</div>
</td></tr>
<tr><td style="padding:16px">
<div role="main" class="card" style="max-width:520px;margin:0 auto;overflow:hidden;border:1px solid #E8E4DF;border-radius:16px;background:#FFFFFF">
{{- with .Image}}
<img src="{{.URL}}" alt="{{.AltText}}" width="520" style="display:block;width:100%;max-height:260px;object-fit:cover">
{{- with .Credit}}
<div class="secondary" style="padding:4px 20px 0;font-size:12px;line-height:16px;text-align:right;color:#62666A">{{.}}</div>
{{- end}}
{{- end}}
<div style="padding:24px 20px">
{{- with .Tag}}
<div style="margin-bottom:12px"><span class="{{.Tone}}" style="padding:4px 8px;border-radius:8px;font-size:13px;font-weight:600;
{{- if eq .Tone "error"}}background:#FBE6E8;color:#B3394A
{{- else if eq .Tone "warning"}}background:#F7EDD0;color:#7A5C14
{{- else}}background:#E3F3F8;color:#17708A{{end}}">{{.Label}}</span></div>
{{- end}}
<h1 class="text" style="margin:0;font:600 26px/32px Fraunces,Georgia,serif;color:#2A2A2A">{{.Heading}}</h1>
{{- with .Introduction}}
<p class="secondary" style="margin:8px 0 0;color:#62666A">{{.}}</p>
{{- end}}
{{- with .Code}}
<div class="panel text" style="margin-top:20px;padding:20px 0 20px 8px;border-radius:12px;background:#F5F3F0;font-size:36px;line-height:40px;font-weight:600;letter-spacing:8px;text-align:center;color:#2A2A2A">{{.}}</div>
{{- end}}
{{- with .Facts}}
<div class="panel" style="margin-top:20px;padding:0 16px;border-radius:12px;background:#F5F3F0">
{{- range $index, $fact := .}}
<div class="fact" style="padding:12px 0{{if $index}};border-top:1px solid #E8E4DF{{end}}">
<div class="secondary" style="font-size:13px;line-height:19px;color:#62666A">{{.Label}}</div>
<div class="text" style="font-size:16px;font-weight:600;color:#2A2A2A">{{.Value}}</div>
{{- with .Detail}}
<div class="text" style="color:#2A2A2A">{{.}}</div>
{{- end}}
{{- with .PreviousValue}}
<div class="secondary" style="color:#62666A">Was <s>{{.}}</s></div>
{{- end}}
</div>
{{- end}}
</div>
{{- end}}
{{- range $index, $link := .Links}}
{{- if $index}}
<a class="primary" href="{{.URL}}" style="display:block;margin-top:8px;padding:14px;border-radius:12px;background:#E3F3F8;font-size:16px;font-weight:600;text-align:center;text-decoration:none;color:#17708A">{{.Label}}</a>
{{- else}}
<a class="button" href="{{.URL}}" style="display:block;margin-top:20px;padding:14px;border-radius:12px;background:#17708A;font-size:16px;font-weight:600;text-align:center;text-decoration:none;color:#FFFFFF">{{.Label}}</a>
{{- end}}
{{- end}}
{{- with .SubmitLabel}}
<form method="post" style="margin:20px 0 0"><button class="button" style="width:100%;padding:14px;border:0;border-radius:12px;background:#17708A;font:inherit;font-size:16px;font-weight:600;color:#FFFFFF;cursor:pointer">{{.}}</button></form>
{{- end}}
{{- with .Description}}
<p class="text" style="margin:20px 0 0;white-space:pre-line;color:#2A2A2A">{{.}}</p>
{{- end}}
</div>
</div>
{{- if .Footer}}
<p class="secondary" style="max-width:480px;margin:16px auto 8px;padding:0 20px;font-size:13px;line-height:19px;text-align:center;color:#62666A">{{.Footer}}
{{- with .FooterLink}}<br><a class="secondary" href="{{.URL}}" style="display:inline-block;padding:13px;color:#62666A">{{.Label}}</a>{{end}}</p>
{{- end}}
</td></tr>
</table>
</body>
</html>
