import { parseLexicon } from "@/core/dictionary/lexicon-format"

export const SAMPLE_TEXT = `@d1 cảm ơn | 1 | greetings | 感恩
- phrase | ありがとう | Cảm ơn bạn. | ありがとう。
also: cám ơn

@d2 bạn | 1 | people
- noun | 友達[ともだち] | Bạn tôi ăn cơm. | 友達はご飯を食べます。

@d3 bàn | 1 | home
- noun, cl=cái | 机[つくえ]; テーブル | Cái bàn này cao. | この机は高い。
- verb, formal | 話し合う[はなしあう] | Tôi bàn với chị Lan, lúc 10:30. | 10時半にランさんと話し合います。

@d4 ban | 4 | office | 班
- noun | 委員会[いいんかい] | Ban này họp hôm nay. | この委員会は今日開かれます。

@d5 bận | 2 | qualities
- adjective | 忙しい[いそがしい] | Hôm nay tôi bận. | 今日は忙しい。

@d6 tôi | 1 | pronouns
- pronoun | 私[わたし] | Tôi đi với bạn. | 私は友達と行きます。

@d7 ăn | 1 | food
- verb | 食べる[たべる] | Bạn ăn gì? | 何を食べますか。
related: cơm

@d8 cơm | 1 | food
- noun | ご飯[ごはん]; 食べ物[たべもの] | Cơm chín rồi. | ご飯が炊けました。

@d9 cái | 1 | classifiers
- classifier | （物を数えて）〜個[こ] | Cho tôi hai cái. | 2個ください。

@d10 cao | 1 | qualities | 高
- adjective | 高い[たかい] | Núi cao quá. | 山がとても高い。
opposite: thấp

@d11 thấp | 2 | qualities
- adjective | 低い[ひくい] | Trần nhà hơi thấp. | 天井が少し低い。

@d12 hòa bình | 3 | politics | 和平
- noun | 平和[へいわ] | Ai cũng mong hòa bình. | 誰もが平和を願います。

@d13 kỹ sư | 2 | jobs | 技師
- noun | エンジニア | Anh tôi làm kỹ sư. | 兄はエンジニアです。

@d14 du lịch | 1 | travel | 遊歴
- verb | 旅行する[りょこうする] | Hè này nhà tôi đi du lịch. | この夏は家族で旅行します。

@d15 lịch sự | 2 | character | 歴事
- adjective | 丁寧な[ていねいな] | Hãy nói cho lịch sự. | 丁寧に話しなさい。
false friend: 歴史とは関係がない。

@d16 đường | 1 | directions, food
- noun | 道[みち] | Đường này hay tắc. | この道はよく渋滞します。
- noun | 砂糖[さとう] | Cho ít đường nhé. | 砂糖は少なめで。
note: 住所では「通り」を表す。

@d17 phố | 1 | town
- noun | 通り[とおり]; 道[みち] | Phố đông người. | 通りは人が多い。

@d18 lợn | 2 | animals
- noun, north=heo | 豚/ブタ[ぶた] | Bà nuôi lợn. | 祖母は豚を飼っています。

@d19 heo | 2 | animals
- noun, south=lợn | 豚[ぶた] | Thịt heo lên giá. | 豚肉が値上がりしました。

@d20 tiếng Nhật | 1 | places | -日
- noun | 日本語[にほんご] | Tiếng Nhật khó không? | 日本語は難しいですか。

@d21 taxi | 1 | transport
- noun | タクシー | Gọi taxi giúp tôi. | タクシーを呼んでください。

@d22 anh | 1 | family
- noun | 兄[あに] | Anh ăn cơm chưa? | お兄さん、ご飯は食べましたか。

@d23 Anh | 1 | places | 英
- name | イギリス | Tôi sống ở Anh. | イギリスに住んでいます。

@d24 tay | 1 | body
- noun | 手[て] | Rửa tay đi. | 手を洗いなさい。

@d25 tai | 2 | body
- noun | 耳[みみ] | Tôi bị đau tai. | 耳が痛い。

@d26 mệt | 1 | health
- adjective | 疲れた[つかれた] | Đi bộ mệt lắm. | 歩いてとても疲れた。

@d27 trà | 1 | food | 茶
- noun | お茶[おちゃ] | Mời bác uống trà. | お茶をどうぞ。
`

export const SAMPLE_ENTRIES = parseLexicon(SAMPLE_TEXT)
