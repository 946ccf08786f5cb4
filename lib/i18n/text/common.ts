import type { Pairs } from "./pairs"

export const COMMON_TEXT = {
  appName: ["ベトナム語レッスン", "Vietnamese Lessons"],
  any: ["指定なし", "Any"],
  back: ["戻る", "Back"],
  clear: ["クリア", "Clear"],
  close: ["閉じる", "Close"],
  delete: ["削除する", "Delete"],
  loading: ["読み込み中", "Loading"],
  more: ["もっと見る", "Show more"],
  notNow: ["やめる", "Not now"],
  retry: ["再試行", "Try again"],
  save: ["保存する", "Save"],
  saved: ["保存しました", "Saved"],
  sample: ["サンプル", "Sample"],
  notLoaded: ["読み込めませんでした", "This did not load"],
  needsConnection: [
    "この画面にはインターネット接続が必要です。接続を確認してください。",
    "This screen needs a connection. Check yours and try again.",
  ],
  learner: ["受講者", "Learner"],
  teacher: ["講師", "Teacher"],
  support: ["サポート", "Support"],
  beginner: ["初級", "Beginner"],
  intermediate: ["中級", "Intermediate"],
  advanced: ["上級", "Advanced"],
  weekdays: ["月 火 水 木 金 土 日", "Mon Tue Wed Thu Fri Sat Sun"],
  dayPattern: ["M月d日(ccc)", "ccc d LLL"],
  yearPattern: ["yyyy年M月d日", "d LLL yyyy"],
  daysHours: ["{{d}}日{{h}}時間", "{{d}} d {{h}} h"],
  hoursMinutes: ["{{h}}時間{{m}}分", "{{h}} h {{m}} min"],
  minutesSeconds: ["{{m}}分{{s}}秒", "{{m}} min {{s}} s"],
  zoneNote: ["時刻は {{zone}}（UTC{{offset}}）", "Times in {{zone}} (UTC{{offset}})"],
} satisfies Pairs

export const FIELD_TEXT = {
  required: ["入力してください", "Please fill this in"],
  too_long: ["長すぎます。短くしてください", "This is too long"],
  unreadable: ["使用できない文字が含まれています", "This holds a character that cannot be saved"],
  email: ["メールアドレスの形式で入力してください", "Enter an e-mail address"],
  password: ["8文字以上で入力してください", "Use at least 8 characters"],
  code: ["6桁の数字を入力してください", "Enter the 6 digits"],
  tickets: [
    "-100〜100の整数（0以外）を入力してください",
    "Enter a whole number from -100 to 100, other than 0",
  ],
} satisfies Pairs
