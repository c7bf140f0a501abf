package mail

import "golang.org/x/text/language"

type translation struct {
	tag           language.Tag
	subjectFormat string
	instruction   string
	footer        string
}

// The first translation is the fallback.
var translations = []translation{
	{
		tag:           language.English,
		subjectFormat: "%s is your Pilcrow sign-in code",
		instruction:   "Enter this code in Pilcrow to sign in:",
		footer:        "It expires in 10 minutes. If you didn’t ask for it, you can ignore this email.",
	},
	{
		tag:           language.Spanish,
		subjectFormat: "%s es tu código de inicio de sesión de Pilcrow",
		instruction:   "Introduce este código en Pilcrow para iniciar sesión:",
		footer:        "Caduca en 10 minutos. Si no lo has solicitado, puedes ignorar este correo.",
	},
	{
		tag:           language.German,
		subjectFormat: "%s ist dein Anmeldecode für Pilcrow",
		instruction:   "Gib diesen Code in Pilcrow ein, um dich anzumelden:",
		footer:        "Er läuft in 10 Minuten ab. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
	},
	{
		tag:           language.French,
		subjectFormat: "%s est votre code de connexion Pilcrow",
		instruction:   "Saisissez ce code dans Pilcrow pour vous connecter\u00a0:",
		footer:        "Il expire dans 10 minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.",
	},
	{
		tag:           language.Italian,
		subjectFormat: "%s è il tuo codice di accesso a Pilcrow",
		instruction:   "Inserisci questo codice in Pilcrow per accedere:",
		footer:        "Scade tra 10 minuti. Se non l’hai richiesto, puoi ignorare questa email.",
	},
	{
		tag:           language.Portuguese,
		subjectFormat: "%s é o seu código de acesso ao Pilcrow",
		instruction:   "Digite este código no Pilcrow para entrar:",
		footer:        "Ele expira em 10 minutos. Se você não o solicitou, pode ignorar este e-mail.",
	},
	{
		tag:           language.Japanese,
		subjectFormat: "Pilcrowのサインインコード: %s",
		instruction:   "サインインするには、Pilcrowで次のコードを入力してください。",
		footer:        "このコードの有効期限は10分です。心当たりがない場合は、このメールを無視してください。",
	},
	{
		tag:           language.SimplifiedChinese,
		subjectFormat: "%s 是你的 Pilcrow 登录验证码",
		instruction:   "请在 Pilcrow 中输入以下验证码以登录：",
		footer:        "验证码将在 10 分钟后失效。如果这不是你本人的操作，请忽略此邮件。",
	},
	{
		tag:           language.TraditionalChinese,
		subjectFormat: "%s 是你的 Pilcrow 登入驗證碼",
		instruction:   "請在 Pilcrow 中輸入以下驗證碼以登入：",
		footer:        "驗證碼將在 10 分鐘後失效。如果這不是你本人的操作，請忽略這封郵件。",
	},
}

var languageMatcher = newLanguageMatcher()

func newLanguageMatcher() language.Matcher {
	tags := make([]language.Tag, len(translations))
	for index, text := range translations {
		tags[index] = text.tag
	}
	return language.NewMatcher(tags)
}

func selectTranslation(languages []string) translation {
	_, index := language.MatchStrings(languageMatcher, languages...)
	return translations[index]
}
