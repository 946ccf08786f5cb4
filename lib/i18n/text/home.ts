import type { Pairs } from "./pairs"

export const HOME_TEXT = {
  greeting: ["こんにちは、\n{{name}}さん", "Xin chào, {{name}}"],
  nextLesson: ["次のレッスン", "Next lesson"],
  startsIn: ["あと {{span}}", "In {{span}}"],
  started: ["開始時刻を過ぎています", "It has started"],
  trialBalance: ["無料体験 残り{{n}}回", "Free trial balance: {{n}}"],
  trialTitle: ["まずは25分、話してみましょう", "Try your first 25 minutes"],
  trialHint: [
    "講師は全員、日本語能力試験N2以上。はじめての方も日本語で学べます。",
    "Every teacher holds JLPT N2 or higher, so beginners can learn through Japanese.",
  ],
  bookTrial: ["無料体験を予約する", "Book your free trial"],
  noLesson: ["予約中のレッスンはありません", "No lesson is booked"],
  noLessonHint: ["開始15分前まで予約できます。", "You can book until 15 minutes before a start."],
  book: ["レッスンを予約する", "Book a lesson"],
  bookHint: ["講師と時間を選ぶ", "Choose a teacher and a time"],
  bookDedicated: ["空き時間を見て予約する", "See open times and book"],
  askDedicated: ["専任講師に質問する", "Ask your teacher"],
  lessonsHint: ["予定とレッスンノート", "Bookings and lesson notes"],
  dictionaryHint: [
    "声調なし・日本語・カタカナで引ける",
    "Search without tones, in Japanese or by sound",
  ],
  materialsHint: [
    "文法・会話・ビジネス・キッズ・検定",
    "Grammar, conversation, business, kids, tests",
  ],
  decksHint: ["今日のカードを復習する", "Review today's cards"],
  questionsHint: ["講師に何度でも質問できます", "Ask teachers as often as you like"],
  plansHint: ["料金と有効期限", "Prices and expiry dates"],
  supportHint: ["日本語でご相談ください", "Talk to our team in Japanese"],
  scheduleHint: ["予約枠を開ける・閉じる", "Open and close your slots"],
  inboxHint: ["返信を待っているメッセージ", "Messages that wait for a reply"],
  filesHint: ["メモ・履歴・カリキュラム", "Notes, history and curricula"],
  ledgersHint: ["チケット・出席・専任講師", "Tickets, attendance and dedicated teachers"],
} satisfies Pairs
