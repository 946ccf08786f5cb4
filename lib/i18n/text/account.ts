import type { Pairs } from "./pairs"

export const AUTH_TEXT = {
  pitch: [
    "日本語が話せるベトナム人講師と、\nマンツーマンで1回25分。",
    "One-to-one lessons with native teachers who speak Japanese.",
  ],
  startFree: ["無料体験をはじめる", "Start with a free trial"],
  email: ["メールアドレス", "E-mail"],
  password: ["パスワード", "Password"],
  signIn: ["ログイン", "Sign in"],
  useCode: ["コードでログイン\n（パスワードを忘れた方）", "Sign in with a code\n(forgot password)"],
  signUpTitle: ["無料登録", "Sign up"],
  signUp: ["登録する", "Create account"],
  trialIncluded: [
    "登録は無料です。25分の体験レッスンを1回受けられます。",
    "Signing up is free, and includes one 25-minute trial lesson.",
  ],
  nameHint: [
    "講師に表示されます。ニックネームでもかまいません。",
    "Teachers see this. A nickname is fine.",
  ],
  codeTitle: ["コードでログイン", "Sign in with a code"],
  codeIntro: [
    "6桁のコードをメールでお送りします。ログイン後にパスワードを設定し直せます。",
    "We mail you a 6-digit code. Once you are in, you can set a new password.",
  ],
  sendCode: ["コードを送る", "Send code"],
  sendAgain: ["コードを再送する", "Send a new code"],
  codeSent: [
    "登録済みのアドレスであれば、コードをお送りしました。10分間有効です。",
    "If this address has an account, a code is on its way. It lasts 10 minutes.",
  ],
  code: ["6桁のコード", "6-digit code"],
  samples: ["デモ用のサンプルアカウント", "Sample accounts of the demo"],
  samplesHint: [
    "タップするだけでログインできます。別のウィンドウで講師としてログインすると、通話を試せます。",
    "Tap to sign in. Sign in as the teacher in a second window to try a call.",
  ],
} satisfies Pairs

export const ACCOUNT_TEXT = {
  title: ["アカウント", "Account"],
  profile: ["プロフィール", "Profile"],
  device: ["この端末の設定", "On this device"],
  membership: ["ご利用について", "Membership"],
  name: ["お名前", "Name"],
  level: ["レベル", "Level"],
  timeZone: ["タイムゾーン", "Time zone"],
  setPassword: ["新しいパスワードを設定", "Set a new password"],
  currentPassword: ["現在のパスワード", "Current password"],
  newPassword: ["新しいパスワード", "New password"],
  passwordHint: [
    "変更すると、ほかの端末からはログアウトされます。",
    "Changing it signs your other devices out.",
  ],
  noPassword: [
    "パスワードは設定されていません。設定しなくても、メールのコードでログインできます。",
    "This account has no password now. You can also keep signing in with mailed codes.",
  ],
  passwordSaved: ["パスワードを設定しました", "Password set"],
  language: ["言語", "Language"],
  ja: ["日本語", "日本語"],
  en: ["English", "English"],
  theme: ["テーマ", "Theme"],
  system: ["端末に合わせる", "Follow the device"],
  light: ["ライト", "Light"],
  dark: ["ダーク", "Dark"],
  reminders: ["レッスンの通知", "Lesson reminders"],
  remindersOn: ["開始10分前に通知", "10 minutes before"],
  remindersOff: ["通知しない", "Off"],
  remindersDenied: [
    "通知が許可されていません。端末の設定で許可してください。",
    "Notifications are blocked. Allow them in your device's settings.",
  ],
  cancelPlan: ["プランの解約", "Cancel plan"],
  cancelPlanHint: [
    "解約後も{{day}}まではレッスンを受けられます。",
    "You can still take lessons until {{day}}.",
  ],
  endInStore: [
    "App StoreやGoogle Playの定期購入は自動では止まりません。各ストアで解約してください。",
    "A subscription in the App Store or Google Play does not stop by itself. End it in that store.",
  ],
  confirmCancelPlan: ["解約する", "Cancel my plan"],
  planCancelled: ["プランを解約しました", "Plan cancelled"],
  signOut: ["ログアウト", "Sign out"],
  signOutHint: [
    "この端末に保存した教材や単語帳は消去されます。次回のログインでまた使えます。",
    "Units and decks saved on this device are removed. They come back when you sign in.",
  ],
  signOutUnsent: [
    "まだ送信されていない学習記録やメッセージがあります。いまログアウトすると失われます。",
    "Some answers or messages have not been sent yet. Signing out now loses them.",
  ],
  delete: ["アカウントの削除", "Delete account"],
  deleteHint: [
    "予約はすぐにキャンセルされ、残りのチケットとプランは使えなくなります。お名前、メールアドレス、メッセージ、写真、学習記録は30日以内に消去されます。元には戻せません。",
    "Your bookings are cancelled at once, and any tickets and plan are lost. Your name, address, messages, photos and study records are erased within 30 days. This cannot be undone.",
  ],
  confirmDelete: ["完全に削除する", "Delete for good"],
  deleted: ["削除を受け付けました", "Your account is being deleted"],
} satisfies Pairs
