import type { Pairs } from "./pairs"

export const SCHEDULE_TEXT = {
  title: ["スケジュール", "Schedule"],
  previousWeek: ["前の週", "Previous week"],
  nextWeek: ["次の週", "Next week"],
  summary: [
    "この週は受付中{{open}}枠、予約{{booked}}件です。時間をタップすると開閉できます。",
    "This week: {{open}} open, {{booked}} booked. Tap a time to open or close it.",
  ],
  open: ["受付中", "Open"],
  booked: ["予約済", "Booked"],
  closed: ["休み", "Closed"],
  dayOver: ["この日はすでに終わっています。", "This day is over."],
  lessons: ["この週のレッスン", "This week's lessons"],
  copy: ["この週を翌週にコピー", "Copy to next week"],
  copyHint: [
    "この週の受付中・予約済の枠を、翌週の同じ曜日と時刻に開きます。",
    "Every open or booked time of this week opens on the same day and hour next week.",
  ],
  confirmCopy: ["コピーする", "Copy"],
  copied: ["翌週にコピーしました", "Copied to next week"],
} satisfies Pairs

export const STAFF_TEXT = {
  learners: ["受講者", "Learners"],
  findLearner: ["受講者を検索", "Find a learner"],
  noLearners: ["受講者が見つかりません", "No learner found"],
  findHint: [
    "お名前かメールアドレスの一部で検索できます。",
    "Search by part of a name or an address.",
  ],
  ownLearnersHint: [
    "あなたのレッスンを予約した受講者が表示されます。",
    "Learners appear here once they book you.",
  ],
  file: ["受講者カルテ", "Learner file"],
  notes: ["講師メモ", "Your notes"],
  notesHint: ["あなただけに表示されます。", "Only you see these."],
  history: ["レッスン履歴", "Lesson history"],
  attendance: [
    "入室：受講者 {{learner}}／講師 {{teacher}}",
    "Entered: learner {{learner}}, teacher {{teacher}}",
  ],
  curriculum: ["カリキュラム", "Curriculum"],
  curriculumHint: ["受講者にも表示されます。", "The learner reads this too."],
  noCurriculum: ["カリキュラムはまだありません", "No curriculum yet"],
  noCurriculumHint: [
    "専任講師が作成すると、ここに表示されます。",
    "It appears here once your dedicated teacher writes it.",
  ],
  newStep: ["新しい項目", "New step"],
  addStep: ["項目を追加", "Add step"],
  dedicatedTeacher: ["専任講師", "Dedicated teacher"],
  unassigned: ["未設定", "None"],
  assignHint: [
    "講師1人につき、専任の受講者は3人までです。",
    "A teacher takes three dedicated learners at most.",
  ],
  endCourse: ["専任コースを終了する", "End the dedicated course"],
  adjust: ["チケットを調整", "Adjust tickets"],
  delta: ["増減する枚数", "Tickets to add or take"],
  deltaHint: [
    "減らすときは -1 のように入力します。",
    "To take tickets, write a number such as -1.",
  ],
  reason: ["理由", "Reason"],
  reasonHint: ["あなたの名前とともに記録されます。", "Recorded with your name."],
  ledger: ["チケット履歴", "Ticket ledger"],
  noLedger: ["チケットの履歴はまだありません。", "No tickets have moved yet."],
  purchase: ["購入", "Purchase"],
  booking: ["予約", "Booking"],
  refund: ["返還", "Refund"],
  adjustment: ["調整", "Adjustment"],
  bonus: ["おわびのチケット", "Bonus ticket"],
  expiry: ["期限切れ", "Expiry"],
} satisfies Pairs
