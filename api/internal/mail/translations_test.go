package mail

import "testing"

func TestSelectTranslationMatchesRegionalTags(t *testing.T) {
	for requested, expected := range map[string]string{
		"en-GB": "en", "es-MX": "es", "de-CH": "de", "fr-CA": "fr", "IT": "it", "pt_BR": "pt", "pt-PT": "pt", "ja-JP": "ja",
		"zh": "zh-Hans", "zh-CN": "zh-Hans", "zh-Hans-HK": "zh-Hans", "zh-TW": "zh-Hant", "zh-HK": "zh-Hant",
		"ko": "en", "": "en", "not a tag": "en",
	} {
		if actual := selectTranslation([]string{requested}).tag.String(); actual != expected {
			t.Errorf("language=%q selected %s, expected %s", requested, actual, expected)
		}
	}
}
