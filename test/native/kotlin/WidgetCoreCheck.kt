package com.countalong.app.widget.core

import com.google.gson.Gson
import com.google.gson.JsonParser
import java.io.File
import java.io.IOException
import java.nio.file.Files
import java.time.Clock
import java.time.Instant
import java.time.LocalDate
import java.time.ZoneId
import java.util.Locale
import java.util.TimeZone
import kotlin.math.roundToInt

private data class DisplayDescription(
    val headline: String,
    val caption: String,
    val timerEndsAt: String?,
    val percent: Int?,
    val canIncrement: Boolean,
    val changesAt: String?,
)

private class DisplayCase(
    val title: String,
    val counterId: String,
    val now: String,
    val timeZone: String,
    val clockOffsetMs: Long,
    val expected: DisplayDescription,
)

private val CLOCK = Clock.fixed(Instant.parse("2027-01-11T10:00:00Z"), ZoneId.of("UTC"))
private const val OK_RESPONSE = """{"value":1482,"version":8}"""

private fun readFixture(name: String): String = File("test/native/fixtures/$name.json").readText()

private fun createErrorBody(reason: String) = """{"error":{"reason":"$reason","message":""}}"""

private fun describeContent(content: WidgetContent): DisplayDescription {
    val display = (content as WidgetContent.Reading).display
    return DisplayDescription(
        headline = display.headline.joinToString(" ") { it.text + it.unit },
        caption = display.caption,
        timerEndsAt = display.timerEndsAt?.let { Instant.ofEpochMilli(it).toString() },
        percent = display.progress?.let { (it * 100).roundToInt() },
        canIncrement = display.canIncrement,
        changesAt = display.changesAt?.let { Instant.ofEpochMilli(it).toString() },
    )
}

/** A store that holds the snapshot fixture, with a mock as its API. */
private class TestPhone(val api: MockApi, val directory: File) {
    val file = directory.resolve("widget_state.json")
    val snapshotJson = readFixture("widgetSnapshot").replace("https://api.countalong.example", api.origin)
    var store = WidgetStore(file).apply { publishSnapshot(snapshotJson) }
    val sync get() = WidgetSync(store, CLOCK) { API_KEY }

    fun getContent(counterId: String?): WidgetContent =
        getWidgetContent(store.readState(), counterId, CLOCK.millis(), ZoneId.systemDefault())

    fun getDisplay(counterId: String): DisplayDescription = describeContent(getContent(counterId))

    fun tapIncrement() = sync.enqueueChange("tally", 2, "widget")

    fun publishTally(value: Long, version: Long) {
        val tally = Gson().fromJson(snapshotJson, WidgetSnapshot::class.java).counters.first { it.id == "tally" }
        val published = tally.copy(version = version, upDown = tally.upDown?.copy(value = value))
        store.publishCounters(Gson().toJson(listOf(published)))
    }

    fun assertRequest(name: String, counterId: String, index: Int = 0) {
        val template = JsonParser.parseString(readFixture("widgetRequests")).asJsonObject[name].toString()
        val json = template.replace("{id}", counterId).replace("{today}", LocalDate.now().toString())
        assertEquals(Gson().fromJson(json, RecordedRequest::class.java), api.requests[index])
    }
}

private fun runTest(title: String, body: TestPhone.() -> Unit) {
    val directory = Files.createTempDirectory("widget_store").toFile()
    try {
        MockApi().use { TestPhone(it, directory).body() }
    } finally {
        directory.deleteRecursively()
    }
    println("ok: $title")
}

private fun checkDisplayCases() {
    for (case in Gson().fromJson(readFixture("widgetDisplayCases"), Array<DisplayCase>::class.java)) {
        runTest(case.title) {
            val stored = store.readState()
            val state = stored.copy(snapshot = stored.snapshot?.copy(clockOffsetMs = case.clockOffsetMs))
            val nowMs = Instant.parse(case.now).toEpochMilli()
            val content = getWidgetContent(state, case.counterId, nowMs, ZoneId.of(case.timeZone))
            assertEquals(case.expected, describeContent(content))
        }
    }
}

private fun checkRequests() {
    runTest("sends queued changes in order, as the request fixture says") {
        tapIncrement()
        sync.enqueueChange("tally", -5, "shortcut")
        api.addResponse(200, OK_RESPONSE)
        api.addResponse(200, """{"value":1477,"version":9}""")
        sync.flushChanges()
        assertRequest("widgetChange", "tally")
        assertRequest("shortcutChange", "tally", index = 1)
        assertEquals("1,477", getDisplay("tally").headline)
    }
    for ((name, counterId) in listOf("upDownReset" to "tally", "streakReset" to "streak")) {
        runTest("sends $name, then fetches the counter, as the request fixture says") {
            api.addResponse(200, OK_RESPONSE)
            api.addResponse(200, """{"name":"A","role":"owner","value":0,"version":8}""")
            sync.resetCounter(checkNotNull(store.readState().findCounter(counterId)))
            assertRequest(name, counterId)
            assertRequest("fetchCounter", counterId, index = 1)
        }
    }
}

private fun checkQueue() {
    runTest("shows unsent taps, clamped to max") {
        repeat(3) { tapIncrement() }
        assertEquals("1,485" to "3 unsent", getDisplay("tally").run { headline to caption })
    }
    val retriedResponses = listOf(
        429 to createErrorBody("rate_limit_exceeded"),
        503 to createErrorBody("contention"),
        403 to "<html>Proxy</html>",
        200 to "",
    )
    for ((status, body) in retriedResponses) {
        runTest("resends a tap under the same Idempotency-Key after status $status and a restart") {
            tapIncrement()
            api.addResponse(status, body)
            assertFailsWith<IOException> { sync.flushChanges() }
            store = WidgetStore(file)
            api.addResponse(200, OK_RESPONSE)
            sync.flushChanges()
            assertEquals(checkNotNull(api.idempotencyKeys[0]), api.idempotencyKeys[1])
            assertEquals("1,482" to "Target 1,484", getDisplay("tally").run { headline to caption })
        }
    }
    runTest("keeps a tap while the key is invalid") {
        tapIncrement()
        api.addResponse(401, createErrorBody("invalid_api_key"))
        assertFailsWith<ApiRefusal> { sync.flushChanges() }
        assertEquals("1 unsent", getDisplay("tally").caption)
    }
    runTest("drops a viewer's tap and says why") {
        tapIncrement()
        api.addResponse(403, createErrorBody("insufficient_role"))
        assertEquals(mapOf("tally" to "insufficient_role"), sync.flushChanges())
        assertEquals("1,480" to "View only", getDisplay("tally").run { headline to caption })
    }
    runTest("counts an unacknowledged tap once when the app's snapshot already includes it") {
        tapIncrement()
        store.publishSnapshot(snapshotJson.replace("1480", "1482").replace("\"version\": 7", "\"version\": 8"))
        assertEquals("1,482", getDisplay("tally").headline)
    }
    runTest("ignores an older snapshot of a counter") {
        tapIncrement()
        api.addResponse(200, OK_RESPONSE)
        sync.flushChanges()
        store.publishSnapshot(snapshotJson)
        assertEquals("1,482", getDisplay("tally").headline)
    }
}

private fun checkPublishedCounters() {
    runTest("shows a published counter") {
        publishTally(value = 1484, version = 9)
        assertEquals("1,484", getDisplay("tally").headline)
    }
    runTest("leaves the state file unchanged when a counter is published") {
        val stateJson = file.readText()
        publishTally(value = 1484, version = 9)
        assertEquals(stateJson, file.readText())
    }
    runTest("keeps a published counter across a restart") {
        publishTally(value = 1484, version = 9)
        assertEquals(store.readState(), WidgetStore(file).readState())
    }
    runTest("ignores an older published counter") {
        publishTally(value = 1478, version = 6)
        store = WidgetStore(file)
        assertEquals("1,480", getDisplay("tally").headline)
    }
    runTest("counts an unacknowledged tap once when a published counter already includes it") {
        tapIncrement()
        publishTally(value = 1482, version = 8)
        store = WidgetStore(file)
        assertEquals("1,482", getDisplay("tally").headline)
    }
    runTest("adds a later tap to a published counter") {
        publishTally(value = 1470, version = 9)
        tapIncrement()
        store = WidgetStore(file)
        assertEquals("1,472", getDisplay("tally").headline)
    }
    runTest("prefers a later snapshot to a published counter of the same version") {
        publishTally(value = 1484, version = 7)
        store.publishSnapshot(snapshotJson)
        store = WidgetStore(file)
        assertEquals("1,480", getDisplay("tally").headline)
    }
    runTest("deletes the published counters with the state") {
        publishTally(value = 1484, version = 9)
        store.clearState()
        assertEquals(listOf(file), directory.walk().filter { it.isFile }.toList())
    }
    runTest("opens a format 1 state file with its unsent tap") {
        val change = """{"id":"a","counterId":"tally","delta":2,"source":"widget"}"""
        file.writeText("""{"snapshot":$snapshotJson,"pendingChanges":[$change]}""")
        store = WidgetStore(file)
        assertEquals("1,482" to "1 unsent", getDisplay("tally").run { headline to caption })
    }
}

private fun checkRefresh() {
    runTest("shows a streak that another member reset") {
        api.addResponse(200, """{"name":"A","role":"owner","value":1,"version":8,"startAt":"2027-01-10"}""")
        sync.refreshCounter("streak")
        assertEquals("1" to "day", getDisplay("streak").run { headline to caption })
    }
    runTest("counts down to a date that the owner moved") {
        val targetAt = Instant.parse("2027-01-14T12:00:00Z").toEpochMilli()
        api.addResponse(200, """{"name":"A","role":"owner","value":3,"version":7,"targetAt":$targetAt}""")
        sync.refreshCounter("timed")
        assertEquals("3d 2h" to "Jan 14, 2027", getDisplay("timed").run { headline to caption })
    }
    val refusals = listOf(
        Triple(404, "counter_removed", "Counter removed"),
        Triple(403, "pro_required", "Widgets come with Countalong Pro"),
    )
    for ((status, reason, message) in refusals) {
        runTest("shows \"$message\" after $reason") {
            api.addResponse(status, createErrorBody(reason))
            assertFailsWith<ApiRefusal> { sync.refreshCounter("tally") }
            assertEquals(WidgetContent.Notice(message), getContent("tally"))
        }
    }
    runTest("asks for a counter when none is chosen") {
        assertEquals(WidgetContent.Notice("Choose a counter"), getContent(null))
    }
    runTest("reads a corrupt file as empty") {
        file.writeText("{\"snapshot\":")
        store = WidgetStore(file)
        assertEquals(WidgetContent.Notice("Open Countalong to get started"), getContent("tally"))
    }
}

/** Runs widget/core on a plain JVM. The first failed assertion ends the process with a stack trace. */
fun main() {
    Locale.setDefault(Locale.US)
    TimeZone.setDefault(TimeZone.getTimeZone("Europe/London"))
    checkDisplayCases()
    checkRequests()
    checkQueue()
    checkPublishedCounters()
    checkRefresh()
}
